export type CardProcessor = object
