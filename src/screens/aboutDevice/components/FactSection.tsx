import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { FACT_ICONS, HEIGHTS_FT, type FactName } from '../deviceFacts';

export const FactSection = ({ title, factNames }: { title: string; factNames: FactName[] }) => {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel title={title} />
      <RowCard>
        {factNames.map(name => (
          <ListRow
            key={name}
            icon={FACT_ICONS[name]}
            title={t(`aboutDevice.facts.${name}.title`)}
            subtitle={t(`aboutDevice.facts.${name}.detail`, HEIGHTS_FT)}
          />
        ))}
      </RowCard>
    </>
  );
};
