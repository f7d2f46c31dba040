export type AccountRoutes = {
  Welcome: undefined
  SignUp: undefined
  SignIn: { email: string } | undefined
  ResetPassword: { email: string }
  Documents: undefined
  Pending: undefined
  Rejected: undefined
  RenewLicense: undefined
  EditDetails: { focus: 'name' | 'birthDate' } | undefined
  ConfirmEmail: undefined
  /** `returnsToCode` when the screen underneath has the code field. */
  ChangeEmail: { returnsToCode: boolean } | undefined
  ChangePassword: undefined
}
