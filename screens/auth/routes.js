import { CreateOrganisationScreen } from './CreateOrganisationScreen';
import { JoinOrganisationScreen } from './JoinOrganisationScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const ROUTES = [
  { name: 'SignIn', component: SignInScreen, audience: 'signedOut' },
  { name: 'SignUp', component: SignUpScreen, audience: 'signedOut' },
  { name: 'ResetPassword', component: ResetPasswordScreen, audience: 'signedOut' },
  { name: 'CreateOrganisation', component: CreateOrganisationScreen, audience: 'noOrganisation' },
  { name: 'JoinOrganisation', component: JoinOrganisationScreen, audience: 'noOrganisation' },
];
