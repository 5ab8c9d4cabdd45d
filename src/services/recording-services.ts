export interface RecordingServices {}
