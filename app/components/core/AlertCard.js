import { View } from 'react-native'

import { createStyles } from '../../style/createStyles'
import { spacing } from '../../style/tokens'
import Card from './Card'
import Icon from './Icon'
import Text from './Text'

export default function AlertCard({ title, icon = 'alert-outline', children }) {
  const styles = useStyles()
  return (
    <Card role='alert' aria-live='polite' style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} color='error' />
        <Text isBold color='error' style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  )
}

const useStyles = createStyles(({ colors }) => ({
  card: { backgroundColor: colors.errorSurface },
  header: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
}))
