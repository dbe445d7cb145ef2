export const CalendarSection = () => null;
