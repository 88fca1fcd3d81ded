import {linking} from '../src/screens/stacks/linking';
import {mountApp} from './mount_app';
import {createBrowserServices} from './services';

mountApp({services: createBrowserServices(), linking, isCompanion: true});
