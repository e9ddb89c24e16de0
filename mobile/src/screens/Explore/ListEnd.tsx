import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LazyPackCard } from '../../components/pack/LazyPackCard';
import { AfterFirstScreen } from '../../loading/AfterFirstScreen';
import { lazyPart } from '../../loading/lazyPart';
import type { ListName } from './lists';
import { useStyles } from './styles';

const ListAdvice = lazyPart(async () => (await import('./ListAdvice')).ListAdvice);

export function ListEnd({ list }: { list: ListName }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.end}>
      <AfterFirstScreen>
        <ListAdvice list={list} />
      </AfterFirstScreen>
      <LazyPackCard placement="explore" />
    </View>
  );
}
