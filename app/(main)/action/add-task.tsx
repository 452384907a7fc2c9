import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AddTaskAction } from '@/components/system/AddTaskAction';

export default function AddTaskRoute(): ReactElement {
  const { title, due, id } = useLocalSearchParams<{ title?: string; due?: string; id?: string }>();
  return <AddTaskAction title={title} due={due} id={id} />;
}
