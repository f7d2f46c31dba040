import type { RefusalBody } from '@rental/contract'
import { useState } from 'react'
import { hasRefusalCode } from '@/services/apiError'

type Request = (secondStepCode?: string) => Promise<unknown>

export interface SecondStepRequest {
  /** Only at a first sign-in. */
  authenticator: RefusalBody['authenticator']
  /** Sends the refused request again, with the code. */
  send: (secondStepCode: string) => Promise<unknown>
  cancel: () => void
}

/** `secondStep` is set when a request made through `attempt` turns out to be a member of staff's. */
export const useSecondStep = () => {
  const [secondStep, setSecondStep] = useState<SecondStepRequest | null>(null)

  const attempt = async (request: Request, code?: string) => {
    try {
      await request(code)
    } catch (error) {
      if (!hasRefusalCode(error, 'second_step_setup', 'second_step_needed')) {
        throw error
      }
      setSecondStep({
        authenticator: error.body.authenticator,
        send: (typed) => attempt(request, typed),
        cancel: () => setSecondStep(null),
      })
    }
  }

  return { secondStep, attempt }
}
