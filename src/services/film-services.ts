export interface FilmServices {}
