export type CarGateway = object
