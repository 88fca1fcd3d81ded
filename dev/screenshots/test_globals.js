import {Buffer} from 'buffer';
import {fn} from 'jest-mock';

// The fakes in test/ expect these globals of Jest's environment.
Object.assign(window, {Buffer, jest: {fn}});
