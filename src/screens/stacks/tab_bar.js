import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AppIcon from '../../components/app_icon';
import Icon from '../../components/icon';
import Text from '../../components/text';
import Touchable from '../../components/touchable';
import {createThemedStyles, radii, sizes, spacing} from '../../theme';

const TABS = [
  {name: 'Briefs', icon: 'briefs', labelKey: 'tabs.briefs'},
  {name: 'Tasks', icon: 'checkCircle', labelKey: 'tabs.tasks'},
  {name: 'Me', icon: 'personCircle', labelKey: 'tabs.me'},
];

function TabItems({selectedName, onSelect, style, selectedStyle}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return TABS.map(({name, icon, labelKey}) => {
    const isSelected = name === selectedName;
    const color = isSelected ? 'accent' : 'textSecondary';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isSelected}
        onPress={() => onSelect(name)}
        style={[styles.item, style, isSelected && selectedStyle]}>
        <Icon
          name={icon}
          size={25}
          color={color}
          strokeWidth={isSelected ? 2.1 : 1.8}
        />
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}>
          {t(labelKey)}
        </Text>
      </Touchable>
    );
  });
}

/** The tab navigator's bar on a phone. */
export function BottomTabBar({state, navigation, insets}) {
  const styles = useStyles();

  function selectTab(name) {
    // Lists listen for tabPress to scroll back to their top.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find(route => route.name === name).key,
    });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bottomBar, {paddingBottom: insets.bottom}]}>
      <TabItems
        selectedName={state.routes[state.index].name}
        onSelect={selectTab}
        style={styles.bottomItem}
      />
    </View>
  );
}

/** The tabs of the wide layout, which stay in view beside every screen. */
export function NavigationRail({selectedName, onSelect}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.rail, {paddingTop: insets.top + spacing.gutter}]}>
      <AppIcon size={40} />
      <View role="tablist" style={styles.railItems}>
        <TabItems
          selectedName={selectedName}
          onSelect={onSelect}
          style={styles.railItem}
          selectedStyle={styles.selectedRailItem}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minHeight: sizes.button,
  },
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bottomItem: {flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs},
  rail: {
    width: 88,
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    borderEndWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  railItems: {alignSelf: 'stretch', gap: spacing.xs},
  railItem: {paddingVertical: spacing.md, borderRadius: radii.card},
  selectedRailItem: {backgroundColor: colors.accentMuted},
}));
