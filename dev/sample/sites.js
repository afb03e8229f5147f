const SITES_BY_GROUP = {
  North: [
    { name: 'Menengai Ridge', lat: -0.2071, lng: 36.0735, plantType: 'hybrid' },
    { name: 'Bahati Market', lat: -0.1526, lng: 36.1452, plantType: 'mains' },
    { name: 'Kabarak Road', lat: -0.1662, lng: 35.9668, plantType: 'hybrid' },
    { name: 'Subukia Viewpoint', lat: 0.0021, lng: 36.2284, plantType: 'mains' },
    { name: 'Solai Dam', lat: -0.0174, lng: 36.1241, plantType: 'cabinet' },
    { name: 'Mogotio Equator', lat: -0.0112, lng: 35.9662, plantType: 'hybrid' },
    { name: 'Marigat Town', lat: 0.4693, lng: 35.9814, plantType: 'mains' },
    { name: 'Kampi ya Samaki', lat: 0.6191, lng: 36.0273, plantType: 'offGrid' },
    { name: 'Loruk Hill', lat: 0.7224, lng: 36.0291, plantType: 'offGrid' },
    { name: 'Bogoria Gate', lat: 0.3532, lng: 36.0624, plantType: 'solar' },
    { name: 'Nyahururu Falls', lat: 0.0421, lng: 36.3673, plantType: 'mains' },
    { name: 'Rumuruti Plains', lat: 0.2724, lng: 36.5381, plantType: 'offGrid' },
    { name: 'Maralal Ridge', lat: 1.0968, lng: 36.6981, plantType: 'diesel' },
    { name: 'Tangulbei', lat: 0.8014, lng: 36.2843, plantType: 'offGrid' },
    { name: 'Suguta Marmar', lat: null, lng: null, plantType: 'offGrid' },
    { name: 'Kinamba Junction', lat: 0.4183, lng: 36.3214, plantType: 'cabinet' },
  ],
  Central: [
    { name: 'Nakuru Exchange', lat: -0.2833, lng: 36.0667, plantType: 'hub' },
    { name: 'Nakuru Exchange Rooftop', lat: -0.2833, lng: 36.0667, plantType: 'cabinet' },
    { name: 'Lanet Airstrip', lat: -0.2984, lng: 36.1593, plantType: 'mains' },
    { name: 'Gilgil Junction', lat: -0.4989, lng: 36.3167, plantType: 'cabinet' },
    { name: 'Elementaita East', lat: -0.4402, lng: 36.2731, plantType: 'solar' },
    { name: 'Naivasha Town', lat: -0.7167, lng: 36.4333, plantType: 'mains' },
    { name: 'Njoro Campus', lat: -0.3692, lng: 35.9353, plantType: 'hybrid' },
    { name: 'Ol Kalou', lat: -0.2731, lng: 36.3788, plantType: 'mains' },
    { name: 'Dundori Heights', lat: -0.2512, lng: 36.2334, plantType: 'hybrid' },
    { name: 'Kinangop Plateau', lat: -0.6243, lng: 36.5712, plantType: 'hybrid' },
    { name: 'Mau Narok', lat: -0.6014, lng: 36.0052, plantType: 'offGrid' },
    { name: 'Kikopey Stopover', lat: -0.4783, lng: 36.2851, plantType: 'mains' },
    { name: 'Rongai Depot', lat: -0.1733, lng: 35.8638, plantType: 'mains' },
    { name: 'Kipipiri Forest', lat: -0.4352, lng: 36.5334, plantType: 'diesel' },
    { name: 'Karati Hill', lat: -0.7294, lng: 36.5103, plantType: 'none' },
  ],
  South: [
    { name: 'Eburru Forest', lat: -0.6421, lng: 36.2553, plantType: 'offGrid' },
    { name: 'Longonot Gate', lat: -0.8912, lng: 36.4941, plantType: 'hybrid' },
    { name: 'Olkaria Steamfield', lat: -0.8893, lng: 36.2942, plantType: 'mains' },
    { name: 'Mai Mahiu', lat: -0.9814, lng: 36.5862, plantType: 'mains' },
    { name: 'Suswa Crater', lat: -1.1512, lng: 36.3514, plantType: 'offGrid' },
    { name: 'Narok Town', lat: -1.0876, lng: 35.8711, plantType: 'hybrid' },
    { name: 'Ntulele Market', lat: -1.0931, lng: 36.0784, plantType: 'cabinet' },
    { name: 'Ewaso Ngiro', lat: -1.1523, lng: 35.7581, plantType: 'offGrid' },
    { name: 'Sekenani Gate', lat: -1.5192, lng: 35.3374, plantType: 'diesel' },
    { name: 'Ngong Hills', lat: -1.4003, lng: 36.6381, plantType: 'mains' },
    { name: 'Olorgesailie', lat: -1.5774, lng: 36.4462, plantType: 'solar' },
    { name: 'Magadi Works', lat: -1.9012, lng: 36.2871, plantType: 'hybrid' },
    { name: 'Narosura', lat: -1.5413, lng: 35.8642, plantType: 'offGrid' },
    { name: 'Mosiro Plains', lat: null, lng: null, plantType: 'solar' },
  ],
  West: [
    { name: 'Eldoret Central', lat: 0.5143, lng: 35.2698, plantType: 'mains' },
    { name: 'Iten Escarpment', lat: 0.6703, lng: 35.5081, plantType: 'hybrid' },
    { name: 'Kabarnet Hill', lat: 0.4919, lng: 35.743, plantType: 'hybrid' },
    { name: 'Eldama Ravine', lat: 0.0517, lng: 35.7239, plantType: 'mains' },
    { name: 'Timboroa Summit', lat: 0.0682, lng: 35.5391, plantType: 'mains' },
    { name: 'Burnt Forest', lat: 0.2164, lng: 35.4332, plantType: 'cabinet' },
    { name: 'Molo Highlands', lat: -0.2488, lng: 35.7324, plantType: 'hybrid' },
    { name: 'Londiani Junction', lat: -0.1655, lng: 35.5936, plantType: 'mains' },
    { name: 'Kericho Tea Estate', lat: -0.3689, lng: 35.2863, plantType: 'hybrid' },
    { name: 'Nandi Hills', lat: 0.1037, lng: 35.1763, plantType: 'cabinet' },
    { name: 'Kapsabet Water Tower', lat: 0.2039, lng: 35.105, plantType: 'mains' },
    { name: 'Kerio Valley', lat: 0.6402, lng: 35.6083, plantType: 'offGrid' },
    { name: 'Kapsowar Ridge', lat: 0.9789, lng: 35.5585, plantType: 'offGrid' },
    { name: 'Olenguruone', lat: -0.5872, lng: 35.6854, plantType: 'diesel' },
    { name: 'Cherangani Peak', lat: 1.2621, lng: 35.4512, plantType: 'offGrid' },
  ],
};

const CODE_PREFIXES = { North: 'NR', Central: 'CN', South: 'ST', West: 'WS' };

/** The sample sites. plantType is a key of PLANT_TYPES, and seed is unique to the site. */
export const SAMPLE_SITES = Object.entries(SITES_BY_GROUP)
  .flatMap(([groupName, sites]) =>
    sites.map((site, index) => {
      const code = `${CODE_PREFIXES[groupName]}-${String(index + 1).padStart(3, '0')}`;
      return { ...site, groupName, code, gatewayId: `GW-${code}` };
    }),
  )
  .map((site, index) => ({ ...site, seed: index + 1 }));
