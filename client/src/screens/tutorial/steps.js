/** `target` names a ref of `useTutorialTargets`. */
export const STEPS = [
  {
    target: 'addRef',
    title: 'Add a place',
    message: 'Tap + and search for a shop, an address or anything nearby.',
  },
  {
    target: 'dropPinRef',
    title: 'Or drop a pin',
    message: 'Move the map under the pin to save any spot, with or without an address.',
  },
  {
    target: 'listRef',
    title: 'See which is closest',
    message: 'Open the list to compare distances and sort by name, distance or date.',
  },
  {
    target: 'fitAllRef',
    title: 'See everything at once',
    message: 'Zoom to fit all your places and your own position on the map.',
  },
];
