import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from './button';

/** Renders the first `collapsedCount` of `items`, and a button that reveals the rest. */
export default function ExpandableList({
  items,
  collapsedCount = 2,
  renderItem,
}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, collapsedCount);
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
