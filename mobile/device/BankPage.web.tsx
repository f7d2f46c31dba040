import type { BankPageProps } from './BankPage'

// Without allow-top-navigation, the bank's page cannot replace the app.
const BankPage = ({ url, title }: BankPageProps) => (
  <iframe
    src={url}
    title={title}
    sandbox="allow-forms allow-scripts allow-same-origin allow-popups allow-modals"
    style={{ flex: 1, border: 0 }}
  />
)

export default BankPage
