import {Buffer} from 'buffer';

/** The part of `jest.fn` that scenarios use. jest-mock itself needs Node's modules. */
function createMockFunction(initialImplementation = () => {}) {
  let implementation = initialImplementation;
  const mock = (...args) => implementation(...args);
  mock.mockImplementation = newImplementation => {
    implementation = newImplementation;
    return mock;
  };
  mock.mockResolvedValue = value =>
    mock.mockImplementation(() => Promise.resolve(value));
  mock.mockRejectedValue = error =>
    mock.mockImplementation(() => Promise.reject(error));
  return mock;
}

// The fakes in test/ expect these globals of Jest's environment.
Object.assign(globalThis, {Buffer, jest: {fn: createMockFunction}});
