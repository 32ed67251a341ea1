import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

/** Each icon's SF Symbol and Material Symbol. */
export const ICONS = {
  add: ['plus', 'add'],
  back: ['chevron.left', 'chevron_left'],
  buoy: ['dot.radiowaves.left.and.right', 'sensors'],
  check: ['checkmark', 'check'],
  chevron: ['chevron.right', 'chevron_right'],
  clock: ['clock', 'schedule'],
  close: ['xmark', 'close'],
  compare: ['arrow.left.arrow.right', 'compare_arrows'],
  compass: ['safari', 'explore'],
  delete: ['trash', 'delete'],
  export: ['square.and.arrow.down', 'download'],
  externalLink: ['arrow.up.right', 'open_in_new'],
  hide: ['eye.slash', 'visibility_off'],
  highTide: ['arrow.up.to.line', 'vertical_align_top'],
  land: ['mountain.2', 'landscape'],
  locate: ['location', 'near_me'],
  locationOff: ['location.slash', 'location_off'],
  lock: ['lock', 'lock'],
  logbook: ['book.closed', 'book_2'],
  lowTide: ['arrow.down.to.line', 'vertical_align_bottom'],
  map: ['map', 'map'],
  menu: ['line.3.horizontal', 'menu'],
  offline: ['icloud.slash', 'cloud_off'],
  place: ['mappin.and.ellipse', 'location_on'],
  report: ['eye', 'visibility'],
  search: ['magnifyingglass', 'search'],
  share: ['square.and.arrow.up', 'ios_share'],
  temperature: ['thermometer.medium', 'device_thermostat'],
  timeline: ['calendar.badge.clock', 'calendar_clock'],
  warning: ['exclamationmark.triangle', 'warning'],
  waves: ['water.waves', 'waves'],
  wind: ['wind', 'air'],
} as const satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type IconName = keyof typeof ICONS;
