/** Calendar days (YYYY-MM-DD), both included. */
export interface DateRange {
  from: string;
  to: string;
}
