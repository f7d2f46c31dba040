import Steps from '@/components/Steps'
import { t } from '@/lang/i18n'

const STEPS = ['details', 'documents', 'review'] as const

const SignUpSteps = ({ current }: { current: (typeof STEPS)[number] }) => (
  <Steps steps={STEPS} current={current} nameOf={(step) => t(`account.steps.${step}`)} />
)

export default SignUpSteps
