import { requestAs } from '../../dev/testData';

export function createLead(user, values = {}) {
  return requestAs(user, 'POST', '/leads', { companyName: 'Café Nord', ...values });
}
