import Button, { type ButtonProps } from '@/components/Button'
import Notice from '@/components/Notice'
import { useOfflineReason } from '@/hooks/useOnline'

interface FormFooterProps extends Pick<ButtonProps, 'label' | 'icon' | 'busy' | 'disabledReason' | 'onPress'> {
  refusal: string | undefined
}

/** A form's button, with the server's refusal where neither the keyboard nor scrolling can hide it. */
const FormFooter = ({ refusal, disabledReason, ...button }: FormFooterProps) => (
  <>
    <Notice tone="danger" message={refusal} />
    <Button disabledReason={useOfflineReason() ?? disabledReason} {...button} />
  </>
)

export default FormFooter
