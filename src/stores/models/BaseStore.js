import {getEnv, getRoot, types} from 'mobx-state-tree';

/** Stores reach each other through `root`, and never import one another. */
export const BaseStore = types.model().views(self => ({
  get root() {
    return getRoot(self);
  },
  get api() {
    return getEnv(self).api;
  },
  get services() {
    return getEnv(self).services;
  },
}));
