import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from './button';

const COLLAPSED_ITEM_COUNT = 2;

/** Renders the first few of `items`, and a button that reveals the rest. */
export default function ExpandableList({items, renderItem}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded
    ? items
    : items.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <>
      {visibleItems.map(renderItem)}
      {visibleItems.length < items.length && (
        <Button
          title={t('common.showAll')}
          variant="plain"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
