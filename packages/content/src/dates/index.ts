export * from './calendarDate.ts';
export * from './checkTypedDate.ts';
export * from './formatCalendarDate.ts';
export * from './parseTypedDate.ts';
