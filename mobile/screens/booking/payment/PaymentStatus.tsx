import PaymentNotices from './PaymentNotices'

const PaymentStatus = (_props: { recovered: true }) => <PaymentNotices />

export default PaymentStatus
