// On the web, everything after Welcome loads as this one script, so no later screen needs a connection to open.
export { default as ResetPassword } from '@/screens/account/ResetPassword'
export { default as SignIn } from '@/screens/account/SignIn'
export { default as SignUp } from '@/screens/account/SignUp'
export { default as Configure } from '@/screens/booking/Configure'
export { default as Home } from '@/screens/booking/Home'
export { default as Station } from '@/screens/booking/Station'
export { default as SupportLine } from '@/screens/common/SupportLine'
export { default as SignedIn } from './SignedIn'
