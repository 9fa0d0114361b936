/** Kept in localStorage, so that a reload is a force-quit and not a new phone. */
export const SETTINGS_STORAGE_KEY = 'deviceSettings';
