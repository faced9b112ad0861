/**
 * The actions of the system controls, launcher shortcuts and voice assistants. `name` is the path
 * of the deep link that the action opens. The config plugins generate native code from this list.
 */
export const SYSTEM_ACTIONS = [
  { name: 'daily', icon: 'today-outline', sfSymbol: 'calendar', isInLauncher: true },
  { name: 'random', icon: 'shuffle', sfSymbol: 'shuffle', isInLauncher: false },
  { name: 'recite', icon: 'headset-outline', sfSymbol: 'headphones', isInLauncher: true },
  { name: 'search', icon: 'search-outline', sfSymbol: 'magnifyingglass', isInLauncher: true },
  {
    name: 'handwriting',
    icon: 'brush-outline',
    sfSymbol: 'paintbrush.pointed',
    isInLauncher: true,
  },
  { name: 'academy', icon: 'school-outline', sfSymbol: 'graduationcap', isInLauncher: false },
  { name: 'favourites', icon: 'bookmark-outline', sfSymbol: 'bookmark', isInLauncher: false },
  { name: 'stats', icon: 'stats-chart-outline', sfSymbol: 'chart.bar', isInLauncher: false },
] as const;

export type SystemActionName = (typeof SYSTEM_ACTIONS)[number]['name'];

/** The menu of an app icon shows at most four shortcuts. */
export const LAUNCHER_ACTIONS = SYSTEM_ACTIONS.filter(({ isInLauncher }) => isInLauncher);
