const {TerminalReporter} = require('metro');

const BANNER_EVENT_TYPES = ['initialize_started', 'dep_graph_loading'];

/** Metro's own output without its logo, which two servers would print over 40 lines. */
module.exports = class MetroReporter extends TerminalReporter {
  update(event) {
    if (!BANNER_EVENT_TYPES.includes(event.type)) {
      super.update(event);
    }
  }
};
