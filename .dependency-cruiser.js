const LAYERS = ['app', 'features', 'services', 'repositories', 'shared'];
const DEVICE_PACKAGES =
  'node_modules/(expo-(audio|crypto|document-picker|file-system|haptics|image-picker|keep-awake|localization|location|notifications|sharing|speech|sqlite|system-ui|task-manager)|react-native-view-shot|@react-native-community/datetimepicker)/';

module.exports = {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    ...LAYERS.slice(1).map((layer, index) => ({
      name: `${layer}-imports-point-down`,
      from: { path: `^${layer}/` },
      to: { path: `^(${LAYERS.slice(0, index + 1).join('|')})/` },
    })),
    {
      name: 'features-import-each-other-through-index',
      from: { path: '^features/([^/]+)/' },
      to: { path: '^features/', pathNot: ['^features/$1/', '^features/[^/]+/index\\.ts$'] },
    },
    { name: 'production-excludes-dev', from: { pathNot: '^dev/' }, to: { path: '^dev/' } },
    {
      name: 'only-adapters-import-device-packages',
      from: { pathNot: '^(services/platform|dev)/' },
      to: { path: DEVICE_PACKAGES },
    },
    {
      name: 'only-entry-points-import-adapters',
      from: { pathNot: '^(index\\.ts|services/platform/|dev/)' },
      to: { path: '^services/platform/' },
    },
    {
      name: 'data-layers-exclude-react',
      from: {
        path: '^(services|repositories|shared/domain|shared/utils)/',
        pathNot: '^services/platform/',
      },
      to: { path: 'node_modules/(react|react-native)/' },
    },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '__tests__|^dev/dist/' },
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
