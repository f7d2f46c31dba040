import { formatPhone, type User } from '@rental/contract'
import { formatDate, guyanaInstant, inGuyana } from '@rental/rules'
import KeyValue from '@/components/KeyValue'
import { t } from '@/lang/i18n'
import { serverNow } from '@/services/serverTime'

const ContactLines = ({ user: { birthDate, email, emailConfirmed, phone } }: { user: User }) => (
  <>
    <KeyValue
      label={t('account.fields.birthDate')}
      value={t('office.review.born', {
        date: formatDate(birthDate),
        age: inGuyana(serverNow()).diff(guyanaInstant(birthDate), 'years'),
      })}
    />
    <KeyValue label={t('account.fields.email')} value={email} />
    <KeyValue
      label={t('office.review.emailState')}
      value={t(emailConfirmed ? 'office.review.emailConfirmed' : 'office.review.emailUnconfirmed')}
    />
    <KeyValue label={t('account.fields.phone')} value={formatPhone(phone)} />
  </>
)

export default ContactLines
