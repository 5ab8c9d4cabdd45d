export interface HistoryServices {}
