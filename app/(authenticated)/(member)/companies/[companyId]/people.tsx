import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CompanyPeopleScreen } from '@/screens/companyProfile/CompanyPeopleScreen';

export default function CompanyPeopleRoute(): ReactNode {
  const { companyId } = useLocalSearchParams<{ companyId: string }>();
  return <CompanyPeopleScreen companyId={companyId} />;
}
