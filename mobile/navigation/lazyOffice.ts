// A phone has the office in its bundle, while the web build downloads it for staff alone.
export { Office } from './officeScript'
