export type Pusher = object
