import {useServices} from './app_context';
import {ICONS} from './icon_registry';

/** The `onLongPress` of a control inside a long-press menu. Without one, the release also presses it. */
export function ignoreLongPress() {}

/** The platform's menu of `actions`: [{name, label, icon, isDestructive, onPress}]. */
export default function ActionMenu({actions, ...menuProps}) {
  const {Menu} = useServices().components;
  return (
    <Menu
      actions={actions.map(({name, label, icon, isDestructive}) => ({
        id: name,
        title: label,
        systemImage: ICONS[icon].symbolName,
        isDestructive,
      }))}
      onSelect={id => actions.find(({name}) => name === id).onPress()}
      {...menuProps}
    />
  );
}
