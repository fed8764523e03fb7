import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Names the current route, which a browser shows in its tab and history. */
export function PageTitle({ title }: { title: string }): null {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return null;
}
