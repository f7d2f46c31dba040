export type AccountRoutes = {
  Welcome: undefined
  SignUp: undefined
  SignIn: undefined
  ResetPassword: undefined
  Documents: undefined
  Pending: undefined
  Rejected: undefined
  RenewLicense: undefined
  ReviewQueue: undefined
  ReviewDetail: { userId: string }
  Undelivered: undefined
}
