import { guyanaInstant, inGuyana, type Instant } from '@rental/rules'
import type { InstantInputProps } from './InstantInput.types'

const wallClock = (instant?: Instant) => instant && inGuyana(instant).format('YYYY-MM-DDTHH:mm')

/** Invisible, because a browser formats dates by its own locale. The field beneath shows the app's format. */
const InstantInput = ({ label, value, onChange, min, max, onFocusChange }: InstantInputProps) => (
  <input
    type="datetime-local"
    aria-label={label}
    value={wallClock(value)}
    min={wallClock(min)}
    max={wallClock(max)}
    onChange={({ target }) => {
      const [, date, time] = /^(\d{4}-\d\d-\d\d)T(\d\d:\d\d)/.exec(target.value) ?? []
      if (date) {
        onChange(guyanaInstant(date, time))
      }
    }}
    onClick={({ currentTarget }) => currentTarget.showPicker()}
    onFocus={() => onFocusChange(true)}
    onBlur={() => onFocusChange(false)}
    style={{
      position: 'absolute',
      inset: 0,
      width: '100%',
      height: '100%',
      boxSizing: 'border-box',
      opacity: 0,
      cursor: 'pointer',
    }}
  />
)

export default InstantInput
