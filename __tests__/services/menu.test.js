import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import Menu from '../../src/services/menu';

jest.mock('@react-native-menu/menu', () => ({MenuView: 'MenuView'}));

const ACTIONS = [
  {id: 'delete', title: 'Delete', systemImage: 'trash', isDestructive: true},
];

test('selecting an action reports its id', () => {
  const onSelect = jest.fn();
  render(
    <Menu actions={ACTIONS} accessibilityLabel="More" onSelect={onSelect} />,
  );

  fireEvent(screen.getByRole('button', {name: 'More'}), 'pressAction', {
    nativeEvent: {event: 'delete'},
  });

  expect(onSelect).toHaveBeenCalledWith('delete');
});

test.each([
  ['ios', 'trash'],
  ['android', undefined],
])('on %s an action has image=%s', (platform, image) => {
  jest.replaceProperty(Platform, 'OS', platform);

  render(<Menu actions={ACTIONS} />);

  expect(screen.root.props.actions).toMatchObject([
    {image, attributes: {destructive: true}},
  ]);
});
