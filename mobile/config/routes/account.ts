export type AccountRoutes = {
  Welcome: undefined
  SignUp: undefined
  SignIn: { email: string } | undefined
  ResetPassword: { email: string }
  Documents: undefined
  Pending: undefined
  Rejected: undefined
  RenewLicense: undefined
  ReviewQueue: undefined
  ReviewDetail: { userId: string }
  Undelivered: undefined
}
