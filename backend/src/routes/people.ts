import { api } from '@rental/contract'
import * as people from '../controllers/people'
import * as staff from '../controllers/staff'
import { bind } from './bind'

export const peopleRoutes = [
  bind(api.people, people.search),
  bind(api.personFile, people.showFile),
  bind(api.correctEmail, people.correctEmail),
  bind(api.addStaff, staff.add),
  bind(api.removeStaff, staff.remove),
]
