import {FakeDatePicker, FakeMenu} from './fakes/components';
import {createHeadlessServices} from './headless_services';

export {createPickedFile} from './fakes/storage';

/** Every service that the screens need. */
export function createFakeServices(overrides) {
  return createHeadlessServices({
    components: {Menu: FakeMenu, DatePicker: FakeDatePicker},
    ...overrides,
  });
}
