import {render, screen} from '@testing-library/react-native';
import SystemIcon from '../../src/services/system_icon';

test('a symbol occupies a square of its size, since the native view has none', () => {
  render(<SystemIcon name="mic" size={24} color="#000000" />);

  expect(screen.root).toHaveProp('systemName', 'mic');
  expect(screen.root).toHaveStyle({width: 24, height: 24});
});
