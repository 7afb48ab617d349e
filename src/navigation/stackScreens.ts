/** The screens that open above the tabs. Each is exported from laterScreens under its name. */
export const PAGES = [
  'CountryDetail',
  'MoveStamp',
  'AllStamps',
  'CountryChooser',
  'ChatHistory',
  'Credits',
] as const;

/** These leave the screen beneath them in sight. */
export const SHEETS = ['StampSheet', 'TripSheet', 'RandomPicker'] as const;
