export const NAMES_SERVICE = 'geonames';

export const POPULATED_PLACES = { name: 'Populated Places', id: 3 };
export const LANDFORMS = { name: 'Landforms', id: 5 };
export const STREAMS = { name: 'Streams (Mouth)', id: 6 };
export const WATERS = { name: 'Other Hydrographic Features', id: 7 };

export const TRAILS = { name: 'Trails', id: 37 };

/** A structure's type follows from its layer: campgrounds and shelters share one `fcode`. */
export const STRUCTURES = [
  { name: 'Campgrounds', id: 60, kind: 'Campground', typeId: 'flag-campsite' },
  { name: 'Trailheads', id: 61, kind: 'Trailhead', typeId: 'flag-trailhead' },
  { name: 'Cabins', id: 62, kind: 'Cabin', typeId: 'flag-shelter' },
  { name: 'Shelters', id: 63, kind: 'Shelter', typeId: 'flag-shelter' },
  { name: 'Picnic Areas', id: 64, kind: 'Picnic area', typeId: 'flag-landmark' },
  { name: 'Visitor/Information Centers', id: 66, kind: 'Visitor center', typeId: 'flag-landmark' },
  { name: 'Ranger Stations', id: 67, kind: 'Ranger station', typeId: 'flag-shelter' },
];

export const PUBLIC_LANDS = [
  { name: 'National Park', id: 29 },
  { name: 'National Forest', id: 31 },
  { name: 'National Wilderness', id: 32 },
];

const typed = (typeId: string, classes: string[]) => classes.map((name) => [name, typeId] as const);

/** The classes of named place that become flags. A ridge or a valley has no one spot to mark. */
export const FLAG_TYPE_BY_CLASS = new Map([
  ...typed('flag-summit', ['Summit']),
  ...typed('flag-water', ['Lake', 'Reservoir', 'Spring', 'Falls']),
  ...typed('flag-hazard', ['Rapids']),
  ...typed('flag-landmark', [
    'Gap',
    'Arch',
    'Pillar',
    'Cliff',
    'Crater',
    'Glacier',
    'Beach',
    'Island',
  ]),
]);
