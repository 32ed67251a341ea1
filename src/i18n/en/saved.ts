export const saved = {
  save: 'Save',
  unsave: 'Remove from saved',
} as const;
