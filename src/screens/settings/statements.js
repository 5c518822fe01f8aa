export const STATEMENTS = {
  disclaimer: {
    title: 'Signs come first',
    paragraphs: [
      {
        icon: 'sign-caution',
        heading: 'Always check local signs',
        text: 'Kerblight is a guide. The signs and lines on the street decide where you may park, and we can’t take responsibility for a penalty.',
      },
      {
        icon: 'chart-donut',
        heading: 'Coverage is incomplete',
        text: 'Some boroughs publish every bay, some only their zones, and many nothing at all. Where we aren’t sure, the street is grey.',
      },
      {
        icon: 'traffic-cone',
        heading: 'Rules change',
        text: 'Suspensions, roadworks, event days and bank holidays can change the rules at short notice. Prices are estimates, and may depend on your car.',
      },
      {
        icon: 'bell-outline',
        heading: 'Reminders can be late',
        text: 'Battery saving and focus modes can delay or silence a notification, so keep an eye on the time too.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    paragraphs: [
      {
        icon: 'cellphone-lock',
        heading: 'Stays on your phone',
        text: 'Your exact position, parked spot, permits and searches. There’s no account, and no advertising or analytics.',
      },
      {
        icon: 'map-outline',
        heading: 'When you look at the map',
        text: 'We ask our server for the rules in fixed squares about 760 m wide, and it keeps no record of who asked. Google supplies the background map under its own privacy policy.',
      },
      {
        icon: 'flag-outline',
        heading: 'When you send a report',
        text: 'We receive the spot you chose, the problem, your note and the time. A random code for this install stops duplicates, and we erase it once it’s no longer needed.',
      },
      {
        icon: 'delete-outline',
        heading: 'Starting afresh',
        text: '“Clear local data” in Settings removes your spot, permits, searches, reports and saved rules from this phone, and replaces the random code.',
      },
    ],
  },
};
