// On the web, all that only staff use loads as this one script. The texts come first, as screens read them on import.
import '@/lang/addOfficeTexts'
import Navigator, { type NavigatorProps } from './Navigator'
import { officeScreens } from './office'
import OfficeFrame from './OfficeFrame'

export const Office = ({ userGroup, screens }: NavigatorProps) => (
  <Navigator userGroup={userGroup} screens={[...screens, ...officeScreens]} Frame={OfficeFrame} />
)
