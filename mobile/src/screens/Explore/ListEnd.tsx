import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LazyPackCard } from '../../components/pack/LazyPackCard';
import { AfterFirstScreen } from '../../loading/AfterFirstScreen';
import { laterPart } from '../../loading/laterPart';
import type { ListName } from './lists';
import { useStyles } from './styles';

const ListAdvice = laterPart('ListAdvice');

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
