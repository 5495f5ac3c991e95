import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { buildNameSchema } from '../../domain/records';
import { useActions, useSelector } from '../../store/AppContext';

const MAX_TITLE_LENGTH = 80;
const exportFormSchema = z.object({ title: buildNameSchema(MAX_TITLE_LENGTH, 'Enter a title') });

/** Holds the chosen group, whose road distances are kept fresh, and the title, which follows it until edited. */
export function useExportForm(initialGroupId) {
  const groups = useSelector((state) => state.groups);
  const { setExportGroup } = useActions();
  const [groupId, setGroupId] = useState(initialGroupId);
  const { control, handleSubmit, getValues, reset } = useForm({
    defaultValues: { title: groups.get(initialGroupId).name },
    resolver: zodResolver(exportFormSchema),
  });

  useEffect(() => {
    setExportGroup(groupId);
    return () => setExportGroup(null);
  }, [groupId, setExportGroup]);

  function selectGroup(nextGroupId) {
    if (getValues('title') === groups.get(groupId).name) reset({ title: groups.get(nextGroupId).name });
    setGroupId(nextGroupId);
  }

  return { control, handleSubmit, groupId, selectGroup };
}
