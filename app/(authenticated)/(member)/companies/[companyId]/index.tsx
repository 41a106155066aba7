import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CompanyProfileScreen } from '@/screens/companyProfile/CompanyProfileScreen';

export default function CompanyProfileRoute(): ReactNode {
  const { companyId } = useLocalSearchParams<{ companyId: string }>();
  return <CompanyProfileScreen key={companyId} companyId={companyId} />;
}
