// On the web this is the second script. It is one script so that whoever has seen any of its screens has them all, signal or not.
export { default as ResetPassword } from '@/screens/account/ResetPassword'
export { default as SignIn } from '@/screens/account/SignIn'
export { default as SignUp } from '@/screens/account/SignUp'
export { default as SignedIn } from './SignedIn'
