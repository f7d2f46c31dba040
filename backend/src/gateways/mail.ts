export type Mailer = object
