/**
 * Metro bundles all that a library's index re-exports, and Expo's tree shaking is marked unstable.
 * These re-exports are left out, and a native test fails if anything in the bundle uses one.
 */
const UNUSED_EXPORTS = [
  {
    library: 'react-native-reanimated',
    index: 'src/layoutReanimation/index.ts',
    from: ['./defaultAnimations', './defaultTransitions'],
  },
  {
    library: 'react-native-reanimated',
    index: 'src/index.ts',
    from: ['./screenTransition', './component/PerformanceMonitor'],
  },
  {
    library: 'react-native-zoom-toolkit',
    index: 'lib/module/index.js',
    from: [
      './components/snapback/SnapbackZoom.js',
      './components/resumable/ResumableZoom.js',
      './components/crop/CropZoom.js',
    ],
  },
];

const isUnusedExport = (importer, name) =>
  UNUSED_EXPORTS.some(
    ({ library, index, from }) =>
      from.includes(name) && importer.replaceAll('\\', '/').endsWith(`/${library}/${index}`),
  );

module.exports = { UNUSED_EXPORTS, isUnusedExport };
