import { useEffect, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { useServices } from '../services/context';
import { perApp } from '../services/perApp';
import { Boundary } from './Boundary';

const ENTRANCE_MS = 600;

const firstScreenSettled = perApp(() => createStore(() => false));

/** Holds its children back until the app's first screen has been drawn and has entered. */
export function AfterFirstScreen({ children }: { children: ReactNode }): ReactNode {
  const settled = firstScreenSettled(useServices());
  useEffect(() => {
    const timer = setTimeout(() => settled.setState(true), ENTRANCE_MS);
    return () => clearTimeout(timer);
  }, [settled]);
  return useStore(settled) && <Boundary>{children}</Boundary>;
}
