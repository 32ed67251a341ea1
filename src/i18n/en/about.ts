export const about = {
  heading: 'About',
  version: 'Offing {{version}}',
  tagline: 'The offing is the part of the sea you can see from shore.',
  waves: {
    title: 'Reading the waves',
    drawing: {
      label: 'Nine waves of different heights. A line marks the average of the highest three.',
      highestThird: 'Highest third',
      average: 'Their average',
    },
    height: {
      title: 'Significant wave height',
      paragraphs: [
        'No two waves are alike, so Offing shows the average of the highest third, measured from trough to crest. It’s close to what an experienced eye would call the sea.',
        'About one wave in seven is higher, and now and then one is nearly twice as high. Surf at the beach can be bigger or smaller again.',
      ],
    },
    period: {
      title: 'Period',
      paragraphs: [
        'The seconds from one crest to the next, for the waves with the most energy. At the same height, a longer period means more power and bigger surf.',
        'Offing calls 12 seconds or more groundswell, which has traveled from a distant storm. Anything shorter is wind sea.',
      ],
    },
    trains: {
      title: 'Swell trains',
      paragraphs: [
        'The sea is usually several sets of waves crossing, each with its own height, period and direction. Their energy adds up, not their heights: two equal trains make a sea about 40% higher than either.',
        'Arrows point the way waves and wind travel. Words like “from NW” say where they come from.',
      ],
    },
    sources: {
      title: 'Model and buoys',
      paragraphs: [
        'The map and forecasts are a computer model’s estimate for open water. It can’t see reefs, sandbars or small headlands. Buoys measure the real sea, so check the nearest one.',
      ],
    },
  },
  safety: {
    title: 'Safety',
    paragraphs: [
      'Offing shows no marine warnings. Check your national weather service before you go out, and follow lifeguards and local signs.',
      'Forecasts and tides are estimates, buoys can be late or wrong, and anyone can post a report. The map isn’t a chart: it shows no depths, currents or hazards.',
    ],
    official: 'Official marine forecasts and warnings',
    worldwide: 'Worldwide',
    wmo: 'World Meteorological Organization',
    countries: {
      australia: 'Australia',
      canada: 'Canada',
      france: 'France',
      ireland: 'Ireland',
      newZealand: 'New Zealand',
      portugal: 'Portugal',
      spain: 'Spain',
      unitedKingdom: 'United Kingdom',
      unitedStates: 'United States',
    },
  },
  privacy: {
    title: 'Privacy',
    summary: {
      title: 'No account, no ads, no trackers',
      paragraphs: [
        'Offing talks only to its own server, and has no analytics or crash reporting. Your exact location is never stored or shown.',
      ],
    },
    location: {
      title: 'Your location',
      paragraphs: [
        'Offing asks for it only when you center the map on yourself, open Near You or make a report. Once you’ve allowed it, a buoy’s page also uses it to show the distance. Distances are worked out on your phone.',
        'Your exact location leaves your phone only when you post a report. The server checks that you’re at the water’s edge, then discards it.',
      ],
    },
    reports: {
      title: 'Your reports',
      paragraphs: [
        'For 24 hours, anyone can see what you chose and wrote, the weather, the time to within 5 minutes, and an area blurred to about 1 km (0.6 mi). Then the server deletes the report. You can delete it sooner from your Logbook.',
        'To limit spam, your phone sends a random key with each report. The server keeps only a scrambled tag made from it, apart from the report, for about a day.',
        'A report that’s only in your Logbook is never posted. Offing just asks the server for the waves at its blurred area and time.',
      ],
    },
    server: {
      title: 'What the server sees',
      paragraphs: [
        'The buoys and spots you open or save, with spots rounded to about 1 km. The same goes for the waters listed in Near You, which show where you are to about 2 km. To load reports, it also sees the area on your map, in whole degrees.',
        'Like any server, it sees your IP address, and when you post, holds it in memory for about an hour to limit spam. Its logs have no addresses or coordinates. What you type in Search stays on your phone.',
      ],
    },
    phone: {
      title: 'What stays on your phone',
      paragraphs: [
        'Your settings, saved and recent spots, Logbook, data for offline use, and the last map view, rounded to about 25 km (16 mi). Even your Logbook holds only blurred areas.',
        'Your phone’s own backups can include these, apart from the cached forecasts.',
      ],
    },
    sharing: {
      title: 'Share cards',
      paragraphs: [
        'A card shows the spot, buoy or wide map view that you chose. It never shows your location, your distance from anything, or anyone’s reports.',
      ],
    },
  },
  attributions: {
    title: 'Attributions',
    license: '{{license}} license',
    groups: {
      ocean: 'Waves and weather',
      map: 'Map and places',
      tides: 'Tides',
      software: 'Open-source software',
    },
    sources: {
      model: {
        name: 'NOAA GFS-Wave and GFS',
        credit: 'Wave, wind and weather forecasts. Public domain. NOAA does not endorse Offing.',
      },
      ndbc: {
        name: 'NOAA National Data Buoy Center',
        credit: 'Observations from its own and its partners’ stations.',
      },
      openStreetMap: {
        name: '© OpenStreetMap contributors',
        credit: 'Coastlines. Open Database License (ODbL).',
      },
      geoNames: {
        name: 'GeoNames',
        credit: 'Town and county names and positions, filtered. CC BY 4.0.',
      },
      gshhg: {
        name: 'GSHHG',
        credit:
          'Harbors, lagoons and the Great Lakes, by Paul Wessel and Walter H. F. Smith. LGPL 3 or later.',
      },
      naturalEarth: {
        name: 'Natural Earth',
        credit: 'Borders, lakes, and the names of seas, islands and capes. Public domain.',
      },
      neaps: {
        name: 'Neaps tide database',
        credit: 'Collects and adjusts the stations below. Offing carries an extract.',
      },
      noaaTides: { name: 'NOAA Tides & Currents', credit: 'US stations. Public domain.' },
      ticon: {
        name: 'TICON-4',
        credit:
          'Hart-Davis, M., Dettmering, D., Seitz, F. (2025), tidal constants based on GESLA-4 sea-level records, SEANOE. CC BY 4.0, modified.',
      },
      kartverket: {
        name: 'Kartverket',
        credit: 'Norwegian Mapping Authority, Hydrographic Service. CC BY 4.0, modified.',
      },
    },
  },
} as const;
